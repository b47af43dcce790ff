import type { HTMLAttributes } from 'react'

/** A click with no `detail` comes from the keyboard or a screen reader. */
export const activationProps = (open: () => void): HTMLAttributes<HTMLElement> => ({ onClick: ({ detail }) => detail === 0 && open() })
