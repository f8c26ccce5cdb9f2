export { ImportExportScreen as default } from "@/components/import-export/import-export-screen";
