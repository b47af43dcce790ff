import { CATEGORIES, REGIONS, type Article, type Category, type Region } from '@/src/types'

// Checks for the tables that hold thousands of rows. With valibot, reading the news at start-up takes a third longer.

export const isText = (cell: unknown): cell is string => typeof cell === 'string'
export const isNumber = (cell: unknown): cell is number => typeof cell === 'number'
export const isCategory = (cell: unknown): cell is Category => CATEGORIES.includes(cell as Category)
export const isRegion = (cell: unknown): cell is Article['region'] => cell === 'global' || REGIONS.includes(cell as Region)
export const areTexts = (cell: unknown): cell is string[] => Array.isArray(cell) && cell.every(isText)
