import { CUT_TYPES, type CutType } from "@sheetwright/solver/model/job";
import { Command, InvalidArgumentError, Option } from "commander";

export interface SolverCommandOptions {
  timeLimitMs: number;
  cutType?: CutType;
  seed: number;
}

export function createIntegerParser(min: number): (text: string) => number {
  return (text) => {
    if (!/^\d+$/.test(text) || Number(text) < min) {
      throw new InvalidArgumentError(`Expected an integer of at least ${min}.`);
    }
    return Number(text);
  };
}

/** Returns a command with the options of `SolverCommandOptions`. */
export function createSolverCommand(
  name: string,
  defaultTimeLimitMs: number,
): Command {
  return new Command(name)
    .option(
      "--time-limit-ms <ms>",
      "search time per job",
      createIntegerParser(0),
      defaultTimeLimitMs,
    )
    .addOption(
      new Option("--cut-type <type>", "overrides the job's cutType").choices(
        CUT_TYPES,
      ),
    )
    .option(
      "--seed <integer>",
      "seed of the search",
      createIntegerParser(0),
      1,
    );
}
