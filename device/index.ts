import type { Device } from "@/lib/device";
import { archiver } from "./archiver";
import { crypto } from "./crypto";
import { files } from "./files";
import { flags } from "./flags";
import { images } from "./images";
import { mailer } from "./mailer";
import { pickers } from "./pickers";
import { printer } from "./printer";
import { secrets } from "./secrets";
import { sharing } from "./sharing";
import { speech } from "./speech";
import { system } from "./system";
import { views } from "./views";

export const phoneDevice: Device = {
  files,
  flags,
  secrets,
  crypto,
  pickers,
  images,
  printer,
  archiver,
  mailer,
  sharing,
  speech,
  system,
  views,
};
