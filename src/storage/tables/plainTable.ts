import { is, nullish, parse, strictTuple, string, type GenericSchema } from 'valibot'
import type { Table } from '../pages'

/** For small collections, whose items are stored as they are. A field added since release 1.0 is optional, with a default. */
export function plainTable<Item>(name: string, rowsPerPage: number, item: GenericSchema<unknown, Item>): Table<Item, [string, unknown]> {
  const schema = strictTuple([string(), item])
  return {
    name,
    rowsPerPage,
    isRow: (row): row is [string, unknown] => is(schema, row),
    toRow: (value, id) => [id, value],
    fromRow: ([, value]) => parse(item, value)
  }
}

export const orNull = <Value>(schema: GenericSchema<Value>): GenericSchema<unknown, Value | null> => nullish(schema, null)
