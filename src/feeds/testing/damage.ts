import * as fc from 'fast-check'
import { FEED_CASES } from './feedCases'

const PIECES =
  `< > </ /> & &amp; &lt; &gt; &# &#x110000; &#xD800; &quot; ; " ' = <![CDATA[ ]]> <!-- --> <item> </item> <title> </title> <link>
  </link> <script> <p> </p> <a> </a> <time> <figure> <source> <pubDate> // ../ ? # : javascript: __proto__ &constructor; \0 \u2028 \u00a0 \ud83d 🐟 İ 12:00`.split(
    /[ \n]+/
  )

const edit = fc.record({ at: fc.nat(), drop: fc.nat(12), insert: fc.oneof(fc.constantFrom(...PIECES), fc.string({ maxLength: 3 })) })

/** Small feeds with pieces cut out and pieces of syntax put in. */
export const damagedFeed = fc
  .tuple(fc.constantFrom(...FEED_CASES.map(([, feed]) => feed).filter((feed) => feed.length < 1000)), fc.array(edit, { maxLength: 6 }))
  .map(([feed, edits]) =>
    edits.reduce((text, { at, drop, insert }) => text.slice(0, at % feed.length) + insert + text.slice((at % feed.length) + drop), feed)
  )
