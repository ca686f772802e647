export type PlanStackParams = Record<never, never>;
