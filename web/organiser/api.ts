import { configureStore } from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import type { Functions } from 'firebase/functions';
import type * as z from 'zod/mini';

import type { Callable } from '@/lib/contracts/callable';
import type { CallError } from '@/lib/contracts/failures';
import * as calls from '@/lib/contracts/organiserCalls';
import { callFunction } from '@/lib/firebase/callFunction';

/** The serialisable part of a CallError. */
export type CallFailure = Pick<CallError, 'reason' | 'userMessage'>;

function createCallQueryFn<
  Input extends z.ZodMiniType,
  Output extends z.ZodMiniType,
>(callable: Callable<Input, Output>) {
  return (
    input: z.input<Input>,
    { extra }: BaseQueryApi,
  ): Promise<{ data: z.output<Output> } | { error: CallFailure }> =>
    callFunction(extra as Functions, callable, input).then(
      (data) => ({ data }),
      ({ reason, userMessage }: CallError) => ({
        error: { reason, userMessage },
      }),
    );
}

export const organiserApi = createApi({
  baseQuery: fakeBaseQuery<CallFailure>(),
  tagTypes: ['Roster'],
  // Each view loads afresh, so a form never starts from an outdated event.
  keepUnusedDataFor: 0,
  endpoints: ({ query, mutation }) => ({
    listOwnEvents: query({ queryFn: createCallQueryFn(calls.listOwnEvents) }),
    getOwnEvent: query({ queryFn: createCallQueryFn(calls.getOwnEvent) }),
    getRoster: query({
      queryFn: createCallQueryFn(calls.getRoster),
      providesTags: ['Roster'],
    }),
    createEvent: mutation({ queryFn: createCallQueryFn(calls.createEvent) }),
    deleteEvent: mutation({ queryFn: createCallQueryFn(calls.deleteEvent) }),
    updateEvent: mutation({
      queryFn: createCallQueryFn(calls.updateEvent),
      invalidatesTags: ['Roster'],
    }),
    replaceTeamCode: mutation({
      queryFn: createCallQueryFn(calls.replaceTeamCode),
      invalidatesTags: ['Roster'],
    }),
    releaseBib: mutation({
      queryFn: createCallQueryFn(calls.releaseBib),
      invalidatesTags: ['Roster'],
    }),
  }),
});

export function createOrganiserStore(functions: Functions) {
  return configureStore({
    reducer: { [organiserApi.reducerPath]: organiserApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: functions } }).concat(
        organiserApi.middleware,
      ),
  });
}
