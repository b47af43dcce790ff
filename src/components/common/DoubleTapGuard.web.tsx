import type { MouseEvent, PointerEvent, ReactElement, ReactNode } from 'react'

import { claimTap, startTouch } from '@/src/navigation/doubleTap'

const noteTouch = ({ clientX, clientY, timeStamp }: PointerEvent): void => void startTouch({ x: clientX, y: clientY, time: timeStamp })

/** This also drops the click that follows a tap on a bubble, which would land on the sheet. One with no `detail` is the keyboard's. */
function hideSecondClick(event: MouseEvent): void {
  if (event.detail > 0 && !claimTap()) event.stopPropagation()
}

/** In a browser it is the click that presses a button, whichever view holds the touch. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <div style={{ display: 'contents' }} onPointerDownCapture={noteTouch} onClickCapture={hideSecondClick}>
      {children}
    </div>
  )
}
