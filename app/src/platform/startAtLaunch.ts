// A phone runs every imported module at launch, so only the web twin has a list.
export {};
