import type { Device } from "./device";
import type { Repository } from "./store/repository";

export type AllServices = Device & { repository: Repository };

/** The services that a function depends on, such as `Services<"files" | "crypto">`. */
export type Services<Name extends keyof AllServices> = Pick<AllServices, Name>;
