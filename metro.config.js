const { getDefaultConfig } = require('expo/metro-config')

const { createResolver } = require('./plugins/trimBundle')

const config = getDefaultConfig(__dirname)

// The web build has app.json compiled into a library's module, which Metro would otherwise keep cached.
config.cacheVersion = JSON.stringify(require('./app.json'))

// A module runs when it is first used, which keeps most of them out of the app's start.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } })

config.resolver.resolveRequest = createResolver()

module.exports = config
