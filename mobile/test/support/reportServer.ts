import { apiMock } from './apiMock';
import { buildPage, buildReport } from './factories';

const NOT_FOUND = [404, { code: 'not_found' }];

/** Values for `server.intercept`. Each receives the function that processes the request. */
export const faults = {
  requestLost() {
    throw new Error('The request was lost');
  },
  responseLost(processRequest) {
    processRequest();
    throw new Error('The response was lost');
  },
  serverError: () => [503, { code: 'database_unavailable' }],
  gatewayErrorAfterCommit(processRequest) {
    processRequest();
    return [502, 'Bad Gateway'];
  },
};

/**
 * Answers the report, photo and voice routes from memory, with the server's idempotency rules.
 * `intercept(processRequest, request)` decides the outcome of each request, and throws for one without a response.
 */
export function createReportServer(initialReports = []) {
  let resourceCount = initialReports.length;
  const server = {
    reports: [...initialReports],
    /** The uploaded bytes, by photo id or attachment id. */
    contents: new Map(),
    requests: [],
    intercept: (processRequest, _request) => processRequest(),
    /** Applies `fault` to the requests whose method and path match `pattern`. */
    injectFault(pattern, fault) {
      server.intercept = (processRequest, { route }) =>
        pattern.test(route) ? fault(processRequest) : processRequest();
    },
    clearFault() {
      server.intercept = (processRequest) => processRequest();
    },
    listRequests: (pattern) => server.requests.filter(({ route }) => pattern.test(route)),
    listAttachments: () => server.reports.flatMap(({ voiceAttachments }) => voiceAttachments),
    connectDevice,
  };

  const findByKey = (list, key) => list.find(({ idempotencyKey }) => idempotencyKey === key);
  const findReport = (reportId) => server.reports.find(({ id }) => id === reportId);

  function createOnce(list, { idempotencyKey, content }, buildResource) {
    if (!findByKey(list, idempotencyKey)) {
      resourceCount += 1;
      const resource = { ...buildResource(resourceCount), idempotencyKey };
      list.push(resource);
      server.contents.set(resource.id, content);
    }
    return [201, findByKey(list, idempotencyKey)];
  }

  function applyFields(report, fields) {
    const isPlateChanged = 'plate' in fields && fields.plate !== report.plate;
    const plateFields = isPlateChanged && { hasPlate: fields.plate !== null, plateVersion: report.plateVersion + 1 };
    return Object.assign(report, fields, plateFields);
  }

  function deleteById(lists, resourceId) {
    const list = lists.find((candidate) => candidate.some(({ id }) => id === resourceId));
    list?.splice(
      list.findIndex(({ id }) => id === resourceId),
      1,
    );
    return list ? [204] : NOT_FOUND;
  }

  const requireReport = (handler) => (request, id) => (findReport(id) ? handler(request, findReport(id)) : NOT_FOUND);

  const handlers = {
    'GET /reports/mine': () => [200, buildPage(server.reports, { totalCount: server.reports.length })],
    'GET /reports/by-idempotency-key/:id': (_request, key) =>
      findByKey(server.reports, key) ? [200, findByKey(server.reports, key)] : NOT_FOUND,
    'POST /reports': (request) =>
      createOnce(server.reports, request, (number) =>
        applyFields(buildReport({ id: `report-${number}`, caseNumber: `270109-CASE${number}` }), request.body),
      ),
    'GET /reports/:id': requireReport((_request, report) => [200, report]),
    'GET /reports/:id/(?:matches|offers)': () => [200, buildPage([])],
    'PATCH /reports/:id': requireReport(({ body }, report) => [200, applyFields(report, body)]),
    'DELETE /reports/:id': (_request, id) => deleteById([server.reports], id),
    'POST /reports/:id/photos': requireReport((request, report) =>
      createOnce(report.photos, request, (number) => ({ id: `photo-${number}`, width: 2560, height: 1920 })),
    ),
    'DELETE /photos/:id': (_request, id) =>
      deleteById(
        server.reports.map(({ photos }) => photos),
        id,
      ),
    'POST /reports/:id/voice': requireReport((request, report) =>
      createOnce(report.voiceAttachments, request, (number) => ({
        id: `attachment-${number}`,
        reportId: report.id,
        encKeyRef: request.query.get('encKeyRef'),
        durationSec: Number(request.query.get('durationSec')),
        transcript: '',
        createdAt: new Date().toISOString(),
      })),
    ),
    'PATCH /voice/:id': ({ body }, attachmentId) => {
      const attachment = server.listAttachments().find(({ id }) => id === attachmentId);
      return attachment ? [200, Object.assign(attachment, body)] : NOT_FOUND;
    },
    'DELETE /voice/:id': (_request, id) =>
      deleteById(
        server.reports.map(({ voiceAttachments }) => voiceAttachments),
        id,
      ),
  };

  function routeRequest(request) {
    for (const [template, handler] of Object.entries(handlers)) {
      const match = new RegExp(`^${template.replace(':id', '([^/]+)')}$`).exec(request.route);
      if (match) {
        return JSON.parse(JSON.stringify(handler(request, match[1])));
      }
    }
    return NOT_FOUND;
  }

  function connectDevice({ fileTransfer, network }) {
    async function receiveRequest(headers, fields) {
      if (!network.isConnected()) {
        throw new Error('The device is offline');
      }
      const request = { ...fields, idempotencyKey: headers['Idempotency-Key'], authorization: headers.Authorization };
      server.requests.push(request);
      return server.intercept(() => routeRequest(request), request);
    }

    const handleApiCall = ({ method, url, headers, data }) =>
      receiveRequest(headers, { route: `${method.toUpperCase()} ${url}`, body: data && JSON.parse(data) });
    apiMock.onGet('/reports/mine').reply(handleApiCall);
    for (const registerHandler of [apiMock.onGet, apiMock.onPost, apiMock.onPatch, apiMock.onDelete]) {
      registerHandler.call(apiMock, /^\/(reports|photos|voice)/).reply(handleApiCall);
    }

    fileTransfer.handleUpload = async ({ url, headers, content }) => {
      const { pathname, searchParams } = new URL(url);
      const [status, body] = await receiveRequest(headers, { route: `POST ${pathname}`, query: searchParams, content });
      return { status, body: JSON.stringify(body) };
    };
    fileTransfer.handleDownload = ({ url }) => ({ status: 200, content: server.contents.get(url.split('/').at(-1)) });
  }

  return server;
}

/** Connects the phone to a new server that holds `reports`. */
export function connectReportServer(adapters, reports = [buildReport()]) {
  const server = createReportServer(reports);
  server.connectDevice(adapters);
  return server;
}
