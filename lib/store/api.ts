import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';

import type { Services } from '@/lib/services';
import { describeFailure } from '@/lib/text/failures';

export interface ServiceFailure {
  message: string;
  userMessage: string;
}

/** Adapts a call on the services to RTK Query, whose errors must be serialisable. */
export function createQueryFn<Result, Argument = void>(
  callService: (services: Services, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: ServiceFailure }> => {
    try {
      // RTK Query takes `data: undefined` for a malformed result.
      return {
        data: ((await callService(extra as Services, argument)) ??
          null) as Result,
      };
    } catch (error) {
      return {
        error: { message: String(error), userMessage: describeFailure(error) },
      };
    }
  };
}

/** The cache between the screens and the services. Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ServiceFailure>(),
  tagTypes: [
    'Profile',
    'Rides',
    'LocationAccess',
    'Appearance',
    'Health',
    'Events',
  ],
  endpoints: () => ({}),
});
