import { publishFullDay } from './news'
import { expect } from './test'

export async function openFullBoard({ reader, network }) {
  await reader.install(publishFullDay(network))
  await expect(reader.bubbles).toHaveCount(40)
  await reader.settle()
}

export async function lowestHeadline(reader) {
  const lowest = (await reader.circles()).reduce((low, circle) => (circle.y > low.y ? circle : low))
  return lowest.label.split(',')[0]
}

/** Every outlet takes up that story. */
export const publishAsLead = (network, title) =>
  publishFullDay(network, (outlet) => [{ title: `${title} news`, link: `https://outlet${outlet}.example/update` }])

/** No feed answers until the function that this returns is called. */
export function holdAnswers(network) {
  let answer
  network.gate = new Promise((resolve) => (answer = resolve))
  return answer
}

/** The boxes of the headlines that are whole on the screen, each with its bubble's label. */
export const headlinesInSight = (reader) =>
  reader.bubbles.evaluateAll((bubbles) => {
    const board = document.querySelector('[data-testid="board"]').getBoundingClientRect()
    return bubbles.flatMap((bubble) => {
      const letters = document.createRange()
      letters.selectNodeContents(bubble.querySelector('[data-testid="headline"]'))
      const { x, y, width, height } = letters.getBoundingClientRect()
      return y >= board.top && y + height <= board.bottom ? { label: bubble.ariaLabel, x, y, width, height } : []
    })
  })
