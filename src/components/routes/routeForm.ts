import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Activity, OwnProfile } from '../../api/generated';

export const MAX_ROUTE_NAME_LENGTH = 80;

const routeFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the route a name.')
    .max(
      MAX_ROUTE_NAME_LENGTH,
      `Use at most ${MAX_ROUTE_NAME_LENGTH} characters.`,
    ),
  activity: z.custom<Activity>(),
  isShared: z.boolean(),
});

export type RouteFormValues = z.infer<typeof routeFormSchema>;

/** A new route is private and has the user's first activity. */
export function buildNewRouteValues(
  profile: OwnProfile,
  name = '',
): RouteFormValues {
  return {
    name: [...name].slice(0, MAX_ROUTE_NAME_LENGTH).join(''),
    activity: profile.activities[0] ?? 'road',
    isShared: false,
  };
}

export function useRouteForm(
  defaultValues: RouteFormValues,
): UseFormReturn<RouteFormValues> {
  return useForm({ resolver: zodResolver(routeFormSchema), defaultValues });
}
