import { selectId, selectItemId } from "../support/endpointInputs.js";
import { mailRequest, submitWork } from "../support/serviceRequests.js";

const build = async ({ account, item }, server) => {
  const { request: serviceRequest } = await mailRequest(server, account, { itemId: item.id });
  const { request: submittedRequest, url } = await mailRequest(server, account, {
    itemId: item.id,
  });
  await submitWork(server, url).expect(200);
  return { serviceRequest, submittedRequest };
};

const MAILED = { email: "rosa@example.test", description: "It rattles" };

const endpoints = [
  ["GET /service-requests", null, selectItemId],
  ["GET /service-requests/:id", null, selectId("serviceRequest")],
  [
    "POST /service-requests",
    "requestService",
    ({ item, task, looseKey }) => ({
      ...MAILED,
      itemId: item.id,
      taskId: task.id,
      photoKeys: [looseKey],
    }),
  ],
  [
    "POST /service-requests",
    "requestService",
    ({ problem }) => ({ ...MAILED, problemId: problem.id }),
  ],
  [
    "POST /service-requests",
    null,
    ({ item, delivery }) => ({
      itemId: item.id,
      businessId: delivery.businessId,
      description: "It rattles",
    }),
  ],
  [
    "POST /service-requests/:id/add-photo",
    "addRequestPhoto",
    ({ serviceRequest, mediaKey }) => ({ id: serviceRequest.id, mediaKey }),
  ],
  ["POST /service-requests/:id/resend", null, selectId("serviceRequest")],
  [null, "resendRequest", ({ serviceRequest }) => ({ serviceRequestId: serviceRequest.id })],
  ["POST /service-requests/:id/withdraw", "withdrawRequest", selectId("serviceRequest")],
  ["POST /service-requests/:id/approve", "approveSubmission", selectId("submittedRequest")],
  ["POST /service-requests/:id/reject", "rejectSubmission", selectId("submittedRequest")],
  ["DELETE /service-requests/:id", "deleteRequest", selectId("serviceRequest")],
];

const screens = {
  "owner@tendbook.test": [
    "service-requests/{serviceRequests}",
    "ask-for-service?itemId={serviceRequests|itemId}",
  ],
};

export default { build, endpoints, screens };
