import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { isApiError } from '../../api/apiError';
import { generatedApi } from '../../api/generated/api';
import { coordinatesSchema } from '../../domain/coordinates';
import { TRAVEL_MODES } from '../../domain/navigationApps';
import {
  assignShelter,
  EMPTY_PLAN,
  PLAN_SLOTS,
  toPlanShelter,
  type Plan,
  type PlanRoute,
  type PlanShelter,
  type PlanSlot,
} from '../../domain/plan';
import { placeRemoved } from './savedPlacesSlice';

const planShelterSchema = coordinatesSchema
  .extend({
    id: z.string(),
    name: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .nullable();

const planRouteSchema = z.object({
  mode: z.enum(TRAVEL_MODES),
  requestKey: z.string(),
  polyline: z.string(),
  distanceMeters: z.number(),
  durationSeconds: z.number(),
});

export const plansSchema = z.object({
  plansByPlaceId: z.record(
    z.string(),
    z.object({
      primary: planShelterSchema,
      backup: planShelterSchema,
      route: planRouteSchema.nullable(),
    }),
  ),
});

interface PlansState {
  plansByPlaceId: Record<string, Plan>;
}

const initialState: PlansState = { plansByPlaceId: {} };

function replaceShelter(state: PlansState, shelterId: string, shelter: PlanShelter | null): void {
  for (const plan of Object.values(state.plansByPlaceId)) {
    for (const slot of PLAN_SLOTS.filter(slot => plan[slot]?.id === shelterId)) {
      plan[slot] = shelter;
    }
    if (plan.primary === null) {
      plan.route = null;
    }
  }
}

const { getShelter } = generatedApi.endpoints;

export const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    planShelterChosen(
      state,
      action: PayloadAction<{ placeId: string; slot: PlanSlot; shelter: PlanShelter }>,
    ) {
      const { placeId, slot, shelter } = action.payload;
      const plan = state.plansByPlaceId[placeId] ?? EMPTY_PLAN;
      state.plansByPlaceId[placeId] = assignShelter(plan, slot, shelter);
    },
    planRouteStored(state, action: PayloadAction<{ placeId: string; route: PlanRoute }>) {
      const plan = state.plansByPlaceId[action.payload.placeId];
      if (plan) {
        plan.route = action.payload.route;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(placeRemoved, (state, { payload: placeId }) => {
        delete state.plansByPlaceId[placeId];
      })
      .addMatcher(getShelter.matchFulfilled, (state, { payload: shelter }) => {
        replaceShelter(
          state,
          shelter.id,
          shelter.status === 'hidden' ? null : toPlanShelter(shelter),
        );
      })
      // A hidden shelter can be a confidential refuge, so its address must not stay in a plan.
      .addMatcher(getShelter.matchRejected, (state, { payload: error, meta }) => {
        if (isApiError(error) && error.code === 'shelter_not_found') {
          replaceShelter(state, meta.arg.originalArgs.id, null);
        }
      });
  },
  selectors: {
    selectPlans: state => state.plansByPlaceId,
    selectPlan: (state, placeId: string): Plan | undefined => state.plansByPlaceId[placeId],
  },
});

export const { planShelterChosen, planRouteStored } = plansSlice.actions;
export const { selectPlans, selectPlan } = plansSlice.selectors;
