import type { FileUpload, HttpReply, Transfer } from '@incident/core/device/ports';
import type { AxiosRequestConfig } from 'axios';
import type { Credentials } from '../api/http';

export interface UploadRequest {
  credentials: Credentials;
  scope: string;
  /** Where the file is: among the device's own, unless stated. */
  folder?: 'own' | 'cache';
  file: FileUpload;
  progress: Transfer;
  send(request: AxiosRequestConfig, progress: Transfer): Promise<HttpReply>;
}
