export { LicensesScreen as default } from "@/licenses/components/LicensesScreen";
