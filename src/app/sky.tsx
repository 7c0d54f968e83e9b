export { SkyScreen as default } from "@/sky/components/SkyScreen";
