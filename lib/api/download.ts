import type { AxiosRequestConfig } from 'axios';

/** Runs a generated file request for its bytes. It is generated to return a Blob, which React Native cannot read as bytes. */
export async function downloadBytes(request: (options: AxiosRequestConfig) => Promise<Blob>): Promise<ArrayBuffer> {
  return (await request({ responseType: 'arraybuffer' })) as unknown as ArrayBuffer;
}
