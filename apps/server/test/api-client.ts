export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['get']>>;

/** An HTTP client that resolves for every status. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** For arranging: returns the body of a successful response, and throws for any other. */
export async function getSuccessBody(pendingResponse: Promise<ApiResponse>) {
  const { status, body } = await pendingResponse;
  if (status >= 300) {
    throw new Error(`Request returned status ${status}, expected 2xx: ${JSON.stringify(body)}`);
  }
  return body;
}

export function getItemIds(response: ApiResponse) {
  return response.body.items.map((item: { id: string }) => item.id);
}
