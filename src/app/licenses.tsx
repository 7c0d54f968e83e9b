export { LicenseListScreen as default } from "@/licenses/components/LicenseScreens";
