import { z } from "zod";

export const SIMULATION_STORAGE_KEY = "preview.simulation";

export const simulationChoices = {
  camera: ["allowed", "denied", "unavailable"],
  microphone: ["allowed", "denied", "unavailable"],
  mailAccount: ["configured", "missing"],
  storage: ["available", "full"],
} as const;

const simulationSchema = z.object({
  camera: z.enum(simulationChoices.camera).default("allowed"),
  microphone: z.enum(simulationChoices.microphone).default("allowed"),
  mailAccount: z.enum(simulationChoices.mailAccount).default("configured"),
  storage: z.enum(simulationChoices.storage).default("available"),
  spokenText: z.string().default("Water is still dripping from the ceiling."),
});

/** The state of the simulated phone, which the dev panel edits. */
export type Simulation = z.infer<typeof simulationSchema>;

export function getSimulation(): Simulation {
  return simulationSchema.parse(JSON.parse(localStorage.getItem(SIMULATION_STORAGE_KEY) ?? "{}"));
}

export function setSimulationValue(name: keyof Simulation, value: string): void {
  localStorage.setItem(
    SIMULATION_STORAGE_KEY,
    JSON.stringify({ ...getSimulation(), [name]: value }),
  );
}
