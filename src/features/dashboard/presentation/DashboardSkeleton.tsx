// PLACEHOLDER
export function DashboardSkeleton(): null {
  return null;
}
