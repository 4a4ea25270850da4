// Applies a ResponseStub to a page's API requests, and tracks the requests that are in flight.
import type { Page, Request, Route, WebSocketRoute } from '@playwright/test';

import type { ResponseStub } from './types';

const API_PREFIX = '/api';

export class RequestInterceptor {
  private stub?: ResponseStub;
  private readonly activeRequests = new Set<Request>();

  async attach(page: Page): Promise<void> {
    page.on('requestfinished', request => this.activeRequests.delete(request));
    page.on('requestfailed', request => this.activeRequests.delete(request));
    await page.route(`${API_PREFIX}/**`, route => this.handleRoute(route));
    await page.routeWebSocket(`${API_PREFIX}/ws`, socket => this.handleSocket(socket));
  }

  /** Stubbed requests do not count. */
  hasActiveRequests(): boolean {
    return this.activeRequests.size > 0;
  }

  reset(stub?: ResponseStub): void {
    this.stub = stub;
    this.activeRequests.clear();
  }

  private handleSocket(socket: WebSocketRoute): void {
    const server = socket.connectToServer();
    socket.onMessage(frame => {
      const isStubbed = this.stub?.request.test(`SEND ${JSON.parse(String(frame)).type}`);
      if (isStubbed) void socket.close();
      else server.send(frame);
    });
  }

  private async handleRoute(route: Route): Promise<void> {
    const request = route.request();
    const path = new URL(request.url()).pathname.slice(API_PREFIX.length);
    if (!this.stub?.request.test(`${request.method()} ${path}`)) {
      this.activeRequests.add(request);
      await route.fallback();
    } else if (this.stub.result === 'unreachable') {
      await route.abort('internetdisconnected');
    } else if (this.stub.result !== 'pending') {
      await route.fulfill({ status: this.stub.result });
    }
  }
}
