import { openAsBlob } from 'node:fs';

import type { NewShelter, RatingInput, ReportInput } from '../../src/api/generated/api';
import { getSampleMediaPath, type SampleMediaName } from '../sampleMedia';
import { SAMPLE_POSITION } from '../sampleTown';
import type { TestSession } from '../servers/oidc/signIn';
import type { Stack } from './index';

/** Contributes through the server's public API, as one signed-in user. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    readonly session: TestSession,
  ) {}

  static async signIn(stack: Stack, displayName: string): Promise<ApiClient> {
    return new ApiClient(stack.apiUrl, await stack.signInUser(displayName));
  }

  /** Sends a POST request and returns the `id` of the response. */
  async postResource(path: string, body: object): Promise<string> {
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.apiUrl}${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${this.session.token}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
    return ((await response.json()) as { id: string }).id;
  }

  /** The location defaults to the default device position. */
  createShelter(fields: Pick<NewShelter, 'name'> & Partial<NewShelter>): Promise<string> {
    return this.postResource('/shelters', {
      category: 'community_center',
      ...SAMPLE_POSITION,
      ...fields,
    });
  }

  rateShelter(shelterId: string, rating: RatingInput): Promise<string> {
    return this.postResource(`/shelters/${shelterId}/ratings`, rating);
  }

  reportShelter(shelterId: string, report: ReportInput): Promise<string> {
    return this.postResource(`/shelters/${shelterId}/reports`, report);
  }

  async uploadMedia(
    shelterId: string,
    name: SampleMediaName,
    posterName?: SampleMediaName,
  ): Promise<string> {
    const form = new FormData();
    form.append('file', await openAsBlob(getSampleMediaPath(name)), name);
    if (posterName)
      form.append('poster', await openAsBlob(getSampleMediaPath(posterName)), posterName);
    return this.postResource(`/media?shelterId=${shelterId}`, form);
  }
}

export async function findShelterId(stack: Stack, name: string): Promise<string> {
  const [shelter] = await stack.query<{ id: string }>('SELECT id FROM shelters WHERE name = $1', [
    name,
  ]);
  if (!shelter) throw new Error(`No shelter is named ${name}`);
  return shelter.id;
}
