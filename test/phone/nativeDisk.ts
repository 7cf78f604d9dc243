import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

export const disk = { freeBytes: 0 };

let deleteAllFiles = () => {};

beforeEach(() => {
  deleteAllFiles();
  disk.freeBytes = 1e9;
});

function allocateBytes(byteCount: number) {
  if (byteCount > disk.freeBytes) throw new Error('write failed: ENOSPC (No space left on device)');
  disk.freeBytes -= byteCount;
}

/** Adds a real MD5 and a limited capacity to the in-memory files of Expo's mock. */
function extendFileClasses({ FileSystemFile, FileSystemFileHandle }) {
  const { write } = FileSystemFile.prototype;
  FileSystemFile.prototype.write = function (content, options) {
    allocateBytes(Buffer.byteLength(content, options?.encoding));
    write.call(this, content, options);
  };
  const deleteFile = FileSystemFile.prototype.delete;
  FileSystemFile.prototype.delete = function () {
    disk.freeBytes += this.size;
    deleteFile.call(this);
  };
  const { writeBytes } = FileSystemFileHandle.prototype;
  FileSystemFileHandle.prototype.writeBytes = function (bytes) {
    allocateBytes(bytes.length);
    writeBytes.call(this, bytes);
  };
  Object.defineProperty(FileSystemFile.prototype, 'md5', {
    get() {
      return this.exists ? createHash('md5').update(this.bytesSync()).digest('hex') : null;
    },
  });
}

/** Follows FileSystemDownload.swift and FileSystemDownload.kt. Expo's mock makes no request. */
function addDownloads(nativeModule) {
  const controllerByUuid = new Map<string, AbortController>();
  nativeModule.cancelDownloadAsync = (uuid) => controllerByUuid.get(uuid)?.abort();

  nativeModule.downloadFileAsync = async (url, destination, options, uuid) => {
    const controller = new AbortController();
    controllerByUuid.set(uuid, controller);
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) {
      const status = IS_IOS ? `status ${response.status}` : `status: ${response.status}`;
      throw new Error(`Unable to download a file: response has ${status}`);
    }
    if (destination.exists && !options.idempotent) throw new Error('Destination already exists');

    // Android streams into the destination. iOS moves a temporary file there when it is complete.
    const temporaryUri = `${nativeModule.cacheDirectory}${uuid}.tmp`;
    const file = new nativeModule.FileSystemFile(IS_IOS ? temporaryUri : destination.uri);
    file.write('');
    try {
      for await (const chunk of response.body) {
        file.write(chunk, { append: true });
        const data = { bytesWritten: file.size, totalBytes: -1 };
        nativeModule.emit('downloadProgress', { uuid, data });
      }
    } catch (error) {
      if (IS_IOS) file.delete();
      throw error;
    }
    if (IS_IOS) file.moveSync(destination, { overwrite: true });
    return destination.uri;
  };
}

/** Completes the mock that expo-file-system ships for its native module. */
export function extendDiskMock(nativeModule) {
  // The mock's own `addListener` does not receive what `emit` sends. The inherited one does.
  delete nativeModule.addListener;
  Object.defineProperty(nativeModule, 'availableDiskSpace', { get: () => disk.freeBytes });
  extendFileClasses(nativeModule);
  addDownloads(nativeModule);
  deleteAllFiles = nativeModule.__resetMockFileSystem;
}
