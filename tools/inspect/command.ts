/** Each command lives in the file of its name and returns the values to print, one per line. */
export type InspectCommand = (args: string[]) => Iterable<unknown> | AsyncIterable<unknown>
