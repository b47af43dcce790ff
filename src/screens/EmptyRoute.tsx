/** The board and the story sheet stay mounted, so their routes only give them an address and a step for Back. */
export const EmptyRoute = (): null => null
