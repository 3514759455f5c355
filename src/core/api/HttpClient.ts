export interface HttpRequest {
  method: string;
  /** Path and query, relative to the server's address. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface HttpClient {
  /** Resolves for every status, and rejects on a timeout or a failed connection. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
