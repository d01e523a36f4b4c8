import { runSearch } from "./runSearch";
import { SolverConnection } from "./solverConnection";
import type { SolverHost } from "./solverHost";
import { SOLVER_WORKER_SCRIPT } from "./solverSources";

/** A blob URL needs no request, so the worker also starts offline. */
function connectWorker(onTerminate: () => void): SolverConnection {
  const scriptUrl = URL.createObjectURL(
    new Blob([SOLVER_WORKER_SCRIPT], { type: "text/javascript" }),
  );
  const worker = new Worker(scriptUrl);
  const connection = new SolverConnection({
    sendMessage: (message) => worker.postMessage(message),
    terminate() {
      worker.terminate();
      URL.revokeObjectURL(scriptUrl);
      onTerminate();
    },
  });
  worker.onmessage = (event) => connection.receiveMessage(event.data);
  worker.onerror = (event) =>
    connection.close(`worker error: ${event.message}`);
  return connection;
}

/** Runs the solver in a Web Worker, which keeps searching while the tab is hidden. */
export function createSolverHost(): SolverHost {
  let connection: SolverConnection | null = null;
  return {
    solveJob(job, options, control) {
      connection ??= connectWorker(() => {
        connection = null;
      });
      return runSearch(connection, job, options, control);
    },
    Runtime: () => null,
  };
}
