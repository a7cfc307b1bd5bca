// PLACEHOLDER
export function useRecurringCatchUp(): void {}
