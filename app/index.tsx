export { ClaimListScreen as default } from "@/components/claims/ClaimListScreen";
