/** The stand-in's controls, and their HTTP form: `POST /control/<command>` with a JSON body. */
import { z } from 'zod';

import { FAILURE_MODES, type FailureMode } from './api';
import { alertOptionsSchema, type AlertOptions } from './messages';

export interface NwsControls {
  /** Returns the message id. The default is a Flash Flood Warning over the sample town. */
  issueAlert(options?: AlertOptions): string;
  /** Replaces the alert with a catastrophic Update and returns the new id. */
  escalateAlert(id: string): string;
  cancelAlert(id: string): void;
  /** Makes every request fail in the given way, until called with null. */
  setFailure(mode: FailureMode | null): void;
}

const idSchema = z.object({ id: z.string() });
const failureSchema = z.object({ mode: z.enum(FAILURE_MODES).nullable().default('unavailable') });

export function runCommand(controls: NwsControls, command: string, body: unknown): object {
  switch (command) {
    case 'issue':
      return { id: controls.issueAlert(alertOptionsSchema.parse(body)) };
    case 'escalate':
      return { id: controls.escalateAlert(idSchema.parse(body).id) };
    case 'cancel':
      controls.cancelAlert(idSchema.parse(body).id);
      return {};
    case 'fail':
      controls.setFailure(failureSchema.parse(body).mode);
      return {};
    default:
      throw new Error(`Unknown command "${command}"; expected issue, escalate, cancel or fail`);
  }
}
