export * from '../parser'
