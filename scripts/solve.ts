import { runJob } from "@sheetwright/core/jobs/runJob";
import { DEFAULT_TIME_LIMIT_MS } from "@sheetwright/solver/model/solution";
import {
  createSolverCommand,
  type SolverCommandOptions,
} from "./solverCli/createSolverCommand";
import { readJobFile } from "./solverCli/readJobFile";

const command = createSolverCommand("solve", DEFAULT_TIME_LIMIT_MS)
  .description("Solves a job and prints the result as JSON.")
  .argument("<jobFile>", "path of the job's JSON file")
  .parse();

const { cutType, ...solverOptions } = command.opts<SolverCommandOptions>();
const job = readJobFile(command.args[0], command);
const result = runJob(
  { ...job, cutType: cutType ?? job.cutType },
  solverOptions,
);
console.log(JSON.stringify(result));
