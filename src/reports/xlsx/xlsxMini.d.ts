// The mini build omits the legacy formats and code pages, and ships without type declarations.
declare module "xlsx/dist/xlsx.mini.min" {
  export * from "xlsx";
}
