/** The required fields of a gas line that crosses the route. */
export const GAS_UTILITY_FIELDS = {
  type: "gas",
  alignment: "crossing",
  exists: true,
  affected: false,
  identified: true,
  potholed: false,
} as const;
