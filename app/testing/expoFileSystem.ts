// A stateful stand-in for expo-file-system: a disk in memory, and downloads that make real HTTP requests.
// It follows the library's Kotlin and Swift download tasks, including where the two differ.
import { createHash } from 'node:crypto';

/** What the network does to one request. Without one, the server's own answer arrives whole. */
export interface Mishap {
  /** An answer from something other than the server, such as a Wi-Fi portal. */
  answer?: { status: number; body: string };
  /** A proxy drops the Range header, so the whole file comes back with 200. */
  ignoresRange?: boolean;
  /** Once the file holds this many bytes… */
  at?: number;
  /** …the connection breaks, ends as if whole, spoils a byte, or goes silent until the task is paused. */
  then?: 'break' | 'end' | 'spoil' | 'hang';
  /** Runs at that moment. */
  meanwhile?(): unknown;
}

const CHUNK_BYTES = 512;

function newPhone(platform: 'android' | 'ios') {
  return {
    platform,
    documents: 'file:///containers/first/Documents',
    capacity: 1e10,
    files: new Map<string, Buffer>(),
    folders: new Set<string>(),
    /** Taken one for each request, in order. */
    mishaps: [] as Mishap[],
    requests: [] as { url: string; from: number; status: number }[],
    running: 0,
    mostAtOnce: 0,
    /** Transfers that are silent now. */
    hanging: 0,
    /** Counts launches. A task from an earlier one never runs again. */
    launch: 0,
  };
}

export const phone = newPhone('android');

export function resetPhone(platform: 'android' | 'ios'): void {
  Object.assign(phone, newPhone(platform), { launch: phone.launch + 1 });
}

/** The process dies: its transfers stop where they are, and no promise of theirs settles. */
export function killApp(): void {
  Object.assign(phone, { launch: phone.launch + 1, running: 0, hanging: 0 });
}

/** What an iOS update does to the app's container. */
export function moveDocuments(to: string): void {
  const moved = (uri: string) => uri.replace(phone.documents, to);
  phone.files = new Map([...phone.files].map(([uri, content]) => [moved(uri), content]));
  phone.folders = new Set([...phone.folders].map(moved));
  phone.documents = to;
}

const freeBytes = () => [...phone.files.values()].reduce((free, { length }) => free - length, phone.capacity);

function store(uri: string, content: Buffer): void {
  if (content.length - (phone.files.get(uri)?.length ?? 0) > freeBytes()) throw new Error('ENOSPC');
  phone.files.set(uri, content);
}

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return phone.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    phone.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('No such folder');
    return [...phone.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export class File extends Entry {
  static createDownloadTask(url: string, destination: File, options: TaskOptions) {
    return new DownloadTask(url, destination, options);
  }
  get content() {
    const content = phone.files.get(this.uri);
    if (!content) throw new Error(`No such file: ${this.uri}`);
    return content;
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  textSync() {
    return this.content.toString();
  }
  write(text: string) {
    store(this.uri, Buffer.from(text));
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
  rename(name: string) {
    const target = new File(this.uri.slice(0, -this.name.length) + name);
    if (target.exists) throw new Error('The destination already exists');
    phone.files.set(target.uri, this.content);
    this.delete();
    this.uri = target.uri;
  }
}

/** Takes a turn of the event loop, as the phone's own thread does. */
export async function checksumOf(uri: string): Promise<string> {
  const { content } = new File(uri);
  await new Promise((resolve) => setImmediate(resolve));
  return createHash('md5').update(content).digest('hex');
}

export const Paths = {
  get document() {
    return new Directory(phone.documents);
  },
  get availableDiskSpace() {
    return freeBytes();
  },
};

interface TaskOptions {
  onProgress(progress: { bytesWritten: number }): void;
}

const forever = () => new Promise<never>(() => undefined);
let temporaryFiles = 0;

export class DownloadTask {
  state: 'idle' | 'active' | 'paused' | 'completed' | 'error' = 'idle';
  private resumeData?: string;
  private pausing = false;
  private wake?: () => void;
  private launch = phone.launch;

  constructor(
    private url: string,
    private destination: File,
    private options: TaskOptions,
  ) {}

  static fromSavable(saved: { url: string; fileUri: string; resumeData?: string }, options: TaskOptions) {
    if (!saved.resumeData) throw new Error('Cannot restore task: DownloadPauseState has no resumeData');
    const task = new DownloadTask(saved.url, new File(saved.fileUri), options);
    return Object.assign(task, { state: 'paused', resumeData: saved.resumeData });
  }

  async downloadAsync() {
    this.expect('idle');
    const target = phone.platform === 'ios' ? `file:///tmp/${++temporaryFiles}` : this.destination.uri;
    return this.run(this.url, target, 0);
  }

  async resumeAsync() {
    this.expect('paused');
    if (phone.platform === 'android')
      return this.run(this.url, this.destination.uri, Number(this.resumeData));
    // iOS repeats the request that is inside the resume data, whatever address the task was given.
    const { url, target } = JSON.parse(this.resumeData ?? '') as { url: string; target: string };
    return this.run(url, target, new File(target).size);
  }

  pause() {
    this.expect('active');
    this.pausing = true;
    this.wake?.();
  }

  savable() {
    this.expect('paused');
    return { url: this.url, fileUri: this.destination.uri, isDirectory: false, resumeData: this.resumeData };
  }

  release() {
    if (this.state === 'active') throw new Error('Releasing a task cancels its transfer');
  }

  private expect(state: DownloadTask['state']) {
    if (this.state !== state) throw new Error(`Cannot do that in state "${this.state}"`);
  }

  private async run(url: string, target: string, from: number): Promise<File | null> {
    const ios = phone.platform === 'ios';
    this.state = 'active';
    phone.mostAtOnce = Math.max(phone.mostAtOnce, ++phone.running);
    try {
      await this.receive(url, target, from, phone.mishaps.shift() ?? {});
    } catch (error) {
      this.state = 'error';
      if (ios) phone.files.delete(target);
      throw error;
    } finally {
      if (this.launch !== phone.launch) await forever();
      phone.running--;
    }
    const { size } = new File(target);
    if (this.pausing) {
      this.state = 'paused';
      this.resumeData = ios ? (size > 0 ? JSON.stringify({ url, target }) : undefined) : String(size);
      return null;
    }
    if (ios) {
      phone.files.set(this.destination.uri, phone.files.get(target) ?? Buffer.alloc(0));
      phone.files.delete(target);
    }
    this.state = 'completed';
    return this.destination;
  }

  private async receive(url: string, target: string, from: number, mishap: Mishap): Promise<void> {
    const response = mishap.answer
      ? new Response(mishap.answer.body, mishap.answer)
      : await fetch(url, { headers: from > 0 && !mishap.ignoresRange ? { Range: `bytes=${from}-` } : {} });
    const body = Buffer.from(await response.arrayBuffer());
    phone.requests.push({ url, from, status: response.status });
    if (this.pausing || this.launch !== phone.launch) return;
    if (!response.ok) throw new Error(`HTTP ${response.status}`);

    const start = response.status === 206 ? from : 0;
    const whole = Buffer.concat([phone.files.get(target)?.subarray(0, start) ?? Buffer.alloc(0), body]);
    let mishapAt =
      mishap.at === undefined ? Infinity : Math.min(Math.max(mishap.at, start), whole.length - 1);
    for (let written = start; !this.pausing && this.launch === phone.launch;) {
      store(target, whole.subarray(0, written));
      this.options.onProgress({ bytesWritten: written });
      if (written === whole.length) return;
      if (written === mishapAt) {
        mishapAt = Infinity;
        await mishap.meanwhile?.();
        if (mishap.then === 'break') throw new Error('Connection reset');
        if (mishap.then === 'end') return;
        if (mishap.then === 'spoil') whole.writeUInt8(whole.readUInt8(written) ^ 0xff, written);
        if (mishap.then === 'hang' && !this.pausing) await this.hang();
      }
      written = Math.min(written + CHUNK_BYTES, mishapAt, whole.length);
      await new Promise((resolve) => setImmediate(resolve));
    }
  }

  private async hang(): Promise<void> {
    phone.hanging++;
    await new Promise<void>((resolve) => (this.wake = resolve));
    if (this.launch === phone.launch) phone.hanging--;
  }
}
