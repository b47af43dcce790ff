import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join, resolve } from 'node:path'

export const PROJECT_ROOT = join(__dirname, '..', '..')

/** Makes the production web build. Expo runs under this Node, since `npx` needs a shell on Windows. */
export async function buildWeb(outputDir: string): Promise<void> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', resolve(outputDir)],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'inherit', 'inherit']
    }
  )
  const [code] = await once(expo, 'exit')
  if (code !== 0) throw new Error('The web build failed')
}
