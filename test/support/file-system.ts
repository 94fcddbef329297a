/** The part of expo-file-system that the adapters use, over a set of URIs. */
export const fileUris = new Set<string>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export function resetFileSystem() {
  fileUris.clear();
}

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

export class File {
  uri: string;
  write = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return fileUris.has(this.uri);
  }

  create() {
    fileUris.add(this.uri);
  }

  delete() {
    fileUris.delete(this.uri);
  }

  async move(destination) {
    this.delete();
    destination.create();
  }

  async arrayBuffer() {
    return new ArrayBuffer(1);
  }
}

export class Directory {
  uri: string;
  create = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return this.list().length > 0;
  }

  list() {
    return [...fileUris].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}
