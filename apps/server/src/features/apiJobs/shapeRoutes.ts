import { createRoute } from "@hono/zod-openapi";
import { SHAPES } from "@sheetwright/core/shapes/catalog";
import { z } from "zod";
import { describeJsonResponse } from "../../http/router";
import { requireApiKey } from "../apiKeys/middleware";
import { createRestRouter, ERROR_RESPONSE } from "./restRouter";

const shapeListSchema = z.object({
  shapes: z.array(
    z.object({
      shapeId: z.int(),
      name: z.string(),
      paramKeys: z.array(z.string()).describe("The keys of `shapeParams`."),
    }),
  ),
});

export const shapeRoutes = createRestRouter();

shapeRoutes.openapi(
  createRoute({
    method: "get",
    path: "/v1/shapes",
    operationId: "listShapes",
    summary: "List the shapes that a part can have",
    tags: ["Shapes"],
    middleware: requireApiKey,
    responses: { ...describeJsonResponse(shapeListSchema), ...ERROR_RESPONSE },
  }),
  (context) => {
    const shapes = SHAPES.map(({ id, name, parameters }) => ({
      shapeId: id,
      name,
      paramKeys: Object.keys(parameters),
    }));
    return context.json({ shapes }, 200);
  },
);
