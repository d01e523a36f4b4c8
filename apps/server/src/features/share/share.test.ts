import { randomUUID } from "node:crypto";
import { buildDeleteChange } from "@sheetwright/core/records/changes";
import { PROJECTS } from "@sheetwright/core/records/collections";
import { createBandedInputs } from "@sheetwright/core/test/bandFactories";
import {
  createGridContent,
  createNamedSource,
  createPartialSource,
} from "@sheetwright/core/test/exportFactories";
import {
  createProject,
  createProjectInputs,
} from "@sheetwright/core/test/factories";
import { createRunDriver } from "@sheetwright/core/test/recutFactories";
import {
  createRunContent,
  createUnsavedRun,
} from "@sheetwright/core/test/runFactories";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const UNAVAILABLE_PAGE = {
  status: 410,
  html: expect.stringContaining("<h1>Link no longer available</h1>"),
};

const server = setUpTestServer();

async function shareRun(content = createRunContent(), projectName = "Kitchen") {
  const user = await server.signIn();
  const inputs = await user.pushProject(
    createProjectInputs({ project: createProject({ name: projectName }) }),
  );
  const run = createUnsavedRun(inputs, { content });
  await user.uploadRun(run);
  const createLink = async () =>
    (
      await user.post("/share", {
        workspaceId: user.workspaceId,
        runId: run.id,
      })
    ).body;
  return {
    user,
    run,
    project: inputs.project,
    createLink,
    link: await createLink(),
  };
}

async function fetchPage(url, query = "") {
  const response = await fetch(
    `${server.url}${new URL(url, server.url).pathname}${query}`,
  );
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    html: await response.text(),
  };
}

describe("share links", () => {
  it("have a 128-bit token", async () => {
    expect((await shareRun()).link.url).toMatch(/\/s\/[\da-f]{32}$/);
  });

  it("are created once per run", async () => {
    const { link, createLink } = await shareRun();

    expect(await createLink()).toEqual(link);
  });

  it("are listed for a teammate", async () => {
    const { user, project, link } = await shareRun();
    const teammate = await server.addMember(user);

    const { body } = await teammate.get(
      `/share?workspaceId=${user.workspaceId}&projectId=${project.id}`,
    );

    expect(body.links).toEqual([link]);
  });

  it("answer 410 once revoked", async () => {
    const { user, link } = await shareRun();

    await user.delete(`/share/${link.id}`);

    expect(await fetchPage(link.url)).toMatchObject(UNAVAILABLE_PAGE);
  });

  it("stay revoked when the run is shared again", async () => {
    const { user, link, createLink } = await shareRun();
    await user.delete(`/share/${link.id}`);

    const newLink = await createLink();

    expect((await fetchPage(link.url)).status).toBe(410);
    expect((await fetchPage(newLink.url)).status).toBe(200);
  });

  it("answer 410 once the project is deleted", async () => {
    const { user, project, link } = await shareRun();

    await user.pushChanges([buildDeleteChange(PROJECTS, project, new Date())]);

    expect(await fetchPage(link.url)).toMatchObject(UNAVAILABLE_PAGE);
  });

  it.each(["0123abcd", "%00", "%27%20or%201=1"])(
    "answer 410 for the unknown token %s",
    async (token) => {
      expect(await fetchPage(`/s/${token}`)).toMatchObject(UNAVAILABLE_PAGE);
    },
  );
});

describe("the share page", () => {
  it("shows the parts to a visitor without a session", async () => {
    const { link } = await shareRun();

    expect((await fetchPage(link.url)).html).toContain("<td>600 × 400</td>");
  });

  it("contains no price", async () => {
    const inputs = createBandedInputs({
      sheet: { pricePerSheet: 98765.43 },
      band: { pricePerM: 87654.32 },
    });
    const { link } = await shareRun(
      createRunContent(inputs, { bandPricePerM: 76543.21 }),
    );

    const { status, html } = await fetchPage(link.url);

    expect(status).toBe(200);
    expect(html).not.toMatch(/98,?765|87,?654|76,?543|\$/);
  });

  it("forbids caching, indexing, referrers and scripts", async () => {
    const { link } = await shareRun();

    expect((await fetchPage(link.url)).headers).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": expect.stringContaining("noindex"),
      "referrer-policy": "no-referrer",
      "content-security-policy": expect.stringMatching(
        /^default-src 'none'(?!.*script-src)/,
      ),
    });
  });

  it.each([
    ["</title><script>", "&lt;/title&gt;&lt;script&gt;"],
    [`"Tom's" & co`, "&quot;Tom&#39;s&quot; &amp; co"],
    ["=1+1\nПолка 🚪", "=1+1\nПолка 🚪"],
  ])("keeps the name %j as text", async (name, expectedMarkup) => {
    const { link } = await shareRun(createNamedSource(name).content, name);

    const { html } = await fetchPage(link.url);

    expect(html).toContain(`<h1>${expectedMarkup}</h1>`);
    expect(html).not.toMatch(/<script|"Tom/);
  });

  it("names the parts that are not placed", async () => {
    const { link } = await shareRun(createPartialSource().content);

    expect((await fetchPage(link.url)).html).toContain("2 parts not placed");
  });

  it.each([
    ["", 10],
    ["?page=2", 2],
    ["?page=99", 2],
    ["?page=abc", 10],
  ])(
    "shows for the query %j %i of 12 layouts",
    async (query, expectedCount) => {
      const { link } = await shareRun(createGridContent(12, 2, 1));

      expect(
        (await fetchPage(link.url, query)).html.match(/<h2>/g),
      ).toHaveLength(expectedCount);
    },
  );
});

describe("the page of a continued run", () => {
  async function uploadContinuation(user, parent, values) {
    const continuation = {
      keptSheetIndices: [0],
      outdatedPartIds: [],
      ...values,
    };
    const run = {
      ...parent,
      id: randomUUID(),
      kind: "continuation",
      parentRunId: parent.id,
      content: { ...createRunContent(), continuation },
    };
    await user.uploadRun(run);
    return run;
  }

  it("leaves out the sheets that a later run has replaced", async () => {
    const { user, run, link } = await shareRun(createGridContent(2, 2, 2));
    await uploadContinuation(user, run, { keptSheetIndices: [1] });

    const { html } = await fetchPage(link.url);

    expect(html.match(/<h2>Sheet \d/g)).toEqual(["<h2>Sheet 2"]);
  });

  it("flags a part that the second continuation has replaced", async () => {
    const { user, run, link } = await shareRun();
    const continuation = await uploadContinuation(user, run, {});
    await uploadContinuation(user, continuation, {
      earlierOutdatedPartIds: { [run.id]: [run.content.snapshot.parts[0].id] },
    });

    expect((await fetchPage(link.url)).html).toContain("No longer needed");
  });
});

it("names a recut's offcut as Result does", async () => {
  const [{ content }] = await (await createRunDriver()).planRecut();
  const { link } = await shareRun(content);

  expect((await fetchPage(link.url)).html).toContain("<h2>Offcut</h2>");
});
