import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../../dev/expo';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const UNCOPIED_PATHS = ['android', 'ios', 'node_modules', '.expo'].map((name) =>
  path.join(MOBILE_DIRECTORY, name),
);

/** The output of `expo prebuild` in a temporary copy of the app, which leaves a developer's own output alone. */
export class NativeProject {
  private readonly directory: string;

  private constructor(private readonly rootDirectory: string) {
    this.directory = path.join(rootDirectory, 'mobile');
  }

  static async generate(platform: 'ios' | 'android', environment = {}) {
    const project = new NativeProject(await mkdtemp(path.join(tmpdir(), 'xinglin-prebuild-')));
    await symlink(
      path.join(MOBILE_DIRECTORY, '../../node_modules'),
      path.join(project.rootDirectory, 'node_modules'),
    );
    await cp(MOBILE_DIRECTORY, project.directory, {
      recursive: true,
      filter: (sourcePath) => !UNCOPIED_PATHS.includes(sourcePath),
    });
    await runExpo(project.directory, ['prebuild', '--no-install', '--platform', platform], {
      BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: 'https://meet.hospital.example',
      APPLE_TEAM_ID: 'ABCDE12345',
      ...environment,
    });
    return project;
  }

  readText(filePath) {
    return readFile(path.join(this.directory, filePath), 'utf8');
  }

  async readPlist(filePath) {
    return plist.parse(await this.readText(filePath));
  }

  async readManifest(filePath) {
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(path.resolve(this.directory, filePath)))
      .manifest;
  }

  deleteFiles() {
    return rm(this.rootDirectory, { recursive: true });
  }
}
