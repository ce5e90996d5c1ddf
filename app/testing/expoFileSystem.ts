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
  /** …the connection breaks, ends as if whole, spoils a byte, or goes silent until the task is stopped. */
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
    /** Taken in order, each by the first request that reaches its place in the file. */
    mishaps: [] as Mishap[],
    /** `goesOnAsleep` is iOS's background session, which takes whatever network there is. */
    requests: [] as { url: string; from: number; status: number; goesOnAsleep: boolean }[],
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

export const FileMode = { Append: 'wa' };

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
  async bytes() {
    return this.content;
  }
  open(mode: string) {
    if (mode !== FileMode.Append || !this.exists) throw new Error(`Cannot open ${this.uri} as ${mode}`);
    const writeBytes = (bytes: Uint8Array) => store(this.uri, Buffer.concat([this.content, bytes]));
    return { writeBytes, close() {} };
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
  headers?: { Range?: string };
  sessionType?: 'background' | 'foreground';
  signal?: AbortSignal;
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
    const { signal, headers } = this.options;
    signal?.throwIfAborted();
    // Aborting cancels the task, and only iOS reliably settles a cancelled one.
    if (signal && phone.platform === 'android') throw new Error('It may never settle');
    const stop = () => this.pause();
    signal?.addEventListener('abort', stop);
    const file = await this.run(headers?.Range).finally(() => signal?.removeEventListener('abort', stop));
    if (!file) signal?.throwIfAborted();
    return file;
  }

  async resumeAsync() {
    this.expect('paused');
    if (phone.platform === 'ios') throw new Error('iOS takes only resume data of its own making');
    return this.run(`bytes=${this.resumeData}-`, Number(this.resumeData));
  }

  pause() {
    this.expect('active');
    this.pausing = true;
    this.wake?.();
  }

  release() {
    if (this.state === 'active') throw new Error('Releasing a task cancels its transfer');
  }

  private expect(state: DownloadTask['state']) {
    if (this.state !== state) throw new Error(`Cannot do that in state "${this.state}"`);
  }

  /** Android writes into the destination, after the `kept` bytes. iOS fills a file of its own, and moves it there. */
  private async run(range?: string, kept = 0): Promise<File | null> {
    const ios = phone.platform === 'ios';
    const target = ios ? `file:///tmp/${++temporaryFiles}` : this.destination.uri;
    this.state = 'active';
    phone.mostAtOnce = Math.max(phone.mostAtOnce, ++phone.running);
    try {
      await this.receive(target, range, kept);
      if (ios && !this.pausing && this.launch === phone.launch)
        phone.files.set(this.destination.uri, new File(target).content);
    } catch (error) {
      this.state = 'error';
      throw error;
    } finally {
      if (ios) phone.files.delete(target);
      if (this.launch !== phone.launch) await forever();
      phone.running--;
    }
    this.state = this.pausing ? 'paused' : 'completed';
    return this.pausing ? null : this.destination;
  }

  private async receive(target: string, range: string | undefined, kept: number): Promise<void> {
    const { url } = this;
    const [from = 0, last = Infinity] = range?.match(/\d+/g)?.map(Number) ?? [];
    const [next] = phone.mishaps;
    const mishap = next && (next.ignoresRange || (next.at ?? 0) <= last) ? next : {};
    if (mishap === next) phone.mishaps.shift();

    const response = mishap.answer
      ? new Response(mishap.answer.body, mishap.answer)
      : await fetch(url, { headers: range && !mishap.ignoresRange ? { Range: range } : {} });
    const body = Buffer.from(await response.arrayBuffer());
    const goesOnAsleep = phone.platform === 'ios' && this.options.sessionType !== 'foreground';
    phone.requests.push({ url, from, status: response.status, goesOnAsleep });
    if (this.pausing || this.launch !== phone.launch) return;
    if (!response.ok) throw new Error(`HTTP ${response.status}`);

    const [start, skipped] = response.status === 206 ? [kept, from - kept] : [0, 0];
    const whole = Buffer.concat([phone.files.get(target)?.subarray(0, start) ?? Buffer.alloc(0), body]);
    let mishapAt =
      mishap.at === undefined ? Infinity : Math.min(Math.max(mishap.at - skipped, start), whole.length - 1);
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
