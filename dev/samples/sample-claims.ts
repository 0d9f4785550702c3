import dayjs from "dayjs";
import { createTimestamp } from "@/lib/time/timestamps";
import type { ClaimInput } from "../claim-input/schema";

function getPastTimestamp(dayCount: number, hour: number, minute: number): string {
  return createTimestamp(dayjs().subtract(dayCount, "day").hour(hour).minute(minute).toDate());
}

/** Invented people and companies. The claim numbers are left to the app's suggestion. */
export const SAMPLE_CLAIMS: ClaimInput[] = [
  {
    claim: {
      title: "Roof tiles torn off in storm",
      damageType: "storm",
      status: "settled",
      damageAt: getPastTimestamp(48, 3, 10),
      location: "14 Harbour Lane, garage",
      description: "About a dozen tiles came off the west side. The battens are exposed.",
      insurerName: "Northgate Mutual",
      policyNumber: "HB-4471-0932",
    },
    attachments: [{ file: "roof.jpg", caption: "West side of the garage roof" }],
  },
  {
    claim: {
      title: "Car door dented in car park",
      damageType: "vehicle",
      status: "reported",
      damageAt: getPastTimestamp(9, 17, 25),
      location: "Station Road car park, level 2",
      cause: "A delivery van reversed into the parked car.",
      insurerName: "Meridian Motor",
      policyNumber: "MM-208-55104",
      deductible: "300",
    },
    parties: [
      { role: "responsible", name: "Tom Okafor", company: "Swift Parcels", phone: "07700 900412" },
      { role: "witness", name: "Priya Nair", phone: "07700 900877" },
    ],
    attachments: [
      { file: "car.jpg", caption: "Left side as parked" },
      { file: "door.jpg", caption: "Dent and scratches on the front door" },
    ],
  },
  {
    claim: {
      title: "Burst pipe under kitchen sink",
      damageType: "mains_water",
      damageAt: getPastTimestamp(1, 6, 40),
      location: "14 Harbour Lane, flat 2",
      description:
        "The tenant found about 2 cm of water on the kitchen floor in the morning. The oak " +
        "boards have lifted and the base of the sink unit has swollen.\n\n" +
        "Water has also come through the ceiling of the flat below.",
      cause: "The compression joint on the cold water supply failed overnight.",
      insurerName: "Northgate Mutual",
      policyNumber: "HB-4471-0932",
      insurerClaimRef: "NM-88213",
      deductible: "250",
    },
    parties: [
      { role: "injured", name: "Maya Lindqvist", phone: "07700 900123", email: "maya@example.com" },
      {
        role: "insurer",
        name: "Daniel Reyes",
        company: "Northgate Mutual",
        email: "claims@northgate.example",
      },
    ],
    notes: [
      {
        text: "Stopcock closed at 06:55. The plumber replaced the joint and left the old one with us.",
      },
      { text: "Two dehumidifiers have been running since noon." },
    ],
    attachments: [
      { file: "kitchen.jpg", caption: "Kitchen as found" },
      { file: "pipe.jpg", caption: "The failed joint on the cold supply" },
      { file: "floor.jpg", caption: "Standing water on the oak floor" },
      { file: "ceiling.jpg", caption: "Ceiling of the flat below" },
    ],
  },
];
