import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Activity } from '../../api/generated';
import { useOwnProfile } from '../../hooks/useOwnProfile';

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

/** By default a route is private and has the user's first activity. */
export function useRouteForm(
  initialValues?: Partial<RouteFormValues>,
): UseFormReturn<RouteFormValues> {
  const activity = useOwnProfile()?.activities[0] ?? 'road';
  return useForm({
    resolver: zodResolver(routeFormSchema),
    defaultValues: { name: '', activity, isShared: false, ...initialValues },
  });
}
