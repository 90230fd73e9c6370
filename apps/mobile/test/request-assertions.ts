import { waitFor } from '@testing-library/react-native';

export function getRequestBodies(server, route: string) {
  return server.getRequests(route).map(request => request.body);
}

/** Resolves with the latest request to `route`, once there is one. */
export function waitForRequest(server, route: string) {
  return waitFor(() => {
    const request = server.getRequests(route).at(-1);
    expect(request).toBeDefined();
    return request;
  });
}

export function expectRequestBodies(server, route: string, expectedBodies: object[]) {
  return waitFor(() => expect(getRequestBodies(server, route)).toEqual(expectedBodies));
}

export function expectLatestQuery(server, route: string, expectedParameters: object) {
  return waitFor(() => expect(server.getRequests(route).at(-1).query).toMatchObject(expectedParameters));
}
