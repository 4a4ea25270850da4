// A JSON client for arranging and inspecting server state. It throws on an error status.
import type { APIRequestContext } from '@playwright/test';

export class ApiClient {
  constructor(
    private readonly requestContext: APIRequestContext,
    private readonly apiUrl: string,
    readonly token?: string,
  ) {}

  /** Returns a client for the account with `email`, which is created if there is none. */
  async signIn(email: string): Promise<ApiClient> {
    const { token } = await this.post<{ token: string }>('/dev/sessions', { email });
    return new ApiClient(this.requestContext, this.apiUrl, token);
  }

  get = <Body>(path: string) => this.sendRequest<Body>('GET', path);
  post = <Body>(path: string, data?: object) => this.sendRequest<Body>('POST', path, data);
  put = <Body>(path: string, data?: object) => this.sendRequest<Body>('PUT', path, data);
  patch = <Body>(path: string, data?: object) => this.sendRequest<Body>('PATCH', path, data);
  delete = <Body>(path: string) => this.sendRequest<Body>('DELETE', path);

  private async sendRequest<Body>(method: string, path: string, data?: object): Promise<Body> {
    const headers = this.token ? { Authorization: `Bearer ${this.token}` } : undefined;
    const response = await this.requestContext.fetch(this.apiUrl + path, { method, headers, data });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
