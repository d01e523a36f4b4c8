import { SOLVER_BUNDLE } from "./solverBundle.generated";

export const SOLVER_PAGE_HTML = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'">
<script>${SOLVER_BUNDLE}SolverRuntime.serveWebView();</script>`;

export const SOLVER_WORKER_SCRIPT = `${SOLVER_BUNDLE}SolverRuntime.serveWorker();`;
