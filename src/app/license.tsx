export { LicenseDetailScreen as default } from "@/licenses/components/LicenseScreens";
