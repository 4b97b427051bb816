// A phone's navigator looks after covered screens itself. The web twin is the one with work to do.
export {};
