const { readdirSync, readFileSync, writeFileSync } = require('node:fs')
const { dirname, join } = require('node:path')

const ROOT = dirname(require.resolve('../package.json'))
const GLYPH_MAP = 'vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json'
const USED_GLYPHS_FILE = join(ROOT, 'node_modules/.used-glyphs.json')
/** Where an icon can be named. */
const ICON_USERS = ['src/components', 'src/navigation', 'src/screens', 'src/theme', 'node_modules/react-native-paper/src/components']

const UNUSED = [
  // The router's native tabs, with a 1 MB icon font.
  { from: /expo-router/, name: /^expo-symbols$/ },
  // Reanimated's ready-made entering, exiting and layout animations.
  { from: /react-native-reanimated.*layoutReanimation.index/, name: /^\.\/default(Animations|Transitions)/ }
]

function sourceFilesIn(path) {
  if (/\.tsx?$/.test(path)) return [path]
  return readdirSync(path, { recursive: true }).flatMap((name) => (/\.tsx?$/.test(name) ? join(path, name) : []))
}

/** The icons whose names stand in quotes in the app or in Paper, of the 7,000 that every start would otherwise load. */
function usedGlyphs() {
  const text = ICON_USERS.flatMap((path) => sourceFilesIn(join(ROOT, path)).map((file) => readFileSync(file, 'utf8'))).join()
  const quoted = new Set(text.match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g))
  return Object.fromEntries(Object.entries(require(`@expo/vector-icons/build/${GLYPH_MAP}`)).filter(([name]) => quoted.has(name)))
}

/** A Metro resolver that leaves out the large parts of libraries that the app does not use. */
function createResolver() {
  writeFileSync(USED_GLYPHS_FILE, JSON.stringify(usedGlyphs()))
  return (context, name, platform) => {
    if (UNUSED.some((unused) => unused.name.test(name) && unused.from.test(context.originModulePath))) return { type: 'empty' }
    // In development an icon may be added without a restart.
    if (name.endsWith(GLYPH_MAP) && !context.dev) return { type: 'sourceFile', filePath: USED_GLYPHS_FILE }
    return context.resolveRequest(context, name, platform)
  }
}

module.exports = { createResolver, usedGlyphs }
