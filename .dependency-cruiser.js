function forbidImports(name, fromPath, toPath) {
  return {
    name,
    severity: "error",
    from: { path: fromPath },
    to: { path: toPath },
  };
}

module.exports = {
  forbidden: [
    forbidImports(
      "no-dev-code-in-production",
      "^(src/|server/|api-schema/|index\\.js)",
      "^(dev|test|bench|scripts)/",
    ),
    forbidImports("no-server-in-app", "^(src|api-schema)/", "^server/"),
    forbidImports("no-app-in-server", "^(server|api-schema)/", "^src/"),
    forbidImports("models-layer", "^src/models/", "^src/(?!models/)"),
    forbidImports(
      "core-layer",
      "^src/core/",
      "^src/(app|atoms|components|features|hooks|navigation)/",
    ),
    forbidImports(
      "shared-ui-layer",
      "^src/(atoms|components|hooks)/",
      "^src/features/",
    ),
    {
      name: "no-circular",
      severity: "error",
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
