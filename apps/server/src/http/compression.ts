import compress from "@fastify/compress";
import type { FastifyInstance, preParsingAsyncHookHandler } from "fastify";

/** After a 413, the gunzip stream would go on inflating the input that it has already received. */
const stopInflationAfterReply: preParsingAsyncHookHandler = async (request, reply, bodyStream) => {
  if (bodyStream !== request.raw) reply.raw.once("close", () => bodyStream.pause());
  return bodyStream;
};

/** Enables gzip in both directions for the routes registered afterwards. */
export async function registerCompression(server: FastifyInstance): Promise<void> {
  await server.register(compress, { encodings: ["gzip"], requestEncodings: ["gzip", "identity"] });
  // Only a route's own hook runs after the plugin's, which creates the gunzip stream.
  server.addHook("onRoute", (route) => {
    route.preParsing = [route.preParsing ?? [], stopInflationAfterReply].flat();
  });
}
