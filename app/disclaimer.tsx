export { DisclaimerScreen as default } from "@/components/shell/DisclaimerScreen";
