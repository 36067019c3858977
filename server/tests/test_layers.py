"""The import rules that keep the features free of cycles."""

import ast
from pathlib import Path

import wellmet

SOURCE_DIRECTORY = Path(wellmet.__file__).parent
# A feature's services may import those of the features on later lines.
LAYERS = [
    ["accounts", "hosting"],
    ["workflows"],
    ["moderation"],
    ["chat", "rotations"],
    ["matching"],
    ["check_ins", "feedback"],
    ["bookings"],
    ["sharing", "realtime"],
    ["events", "payments"],
    ["auth"],
    ["notifications"],
    ["users"],
    ["photos"],
    ["audit", "legal", "rate_limits"],
]
LAYER_INDEXES = {feature: index for index, layer in enumerate(LAYERS) for feature in layer}
# Modules that describe data and write nothing. Any feature may import them.
SHARED_MODULE_NAMES = {"models", "records", "urls"}


def list_imported_names(path):
    """Return the dotted name of everything that path imports, split into its parts."""
    return [
        [
            *(node.module.split(".") if isinstance(node, ast.ImportFrom) else []),
            *alias.name.split("."),
        ]
        for node in ast.walk(ast.parse(path.read_text()))
        if isinstance(node, ast.Import | ast.ImportFrom)
        for alias in node.names
    ]


def test_every_feature_has_a_layer():
    packages = {path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")}

    assert packages - {"adapters", "core"} == set(LAYER_INDEXES)


def test_services_import_only_lower_layers():
    violations = [
        f"{feature}/{path.name} imports {'.'.join(parts)}"
        for feature, layer_index in LAYER_INDEXES.items()
        for path in (SOURCE_DIRECTORY / feature).glob("*.py")
        if not path.stem.endswith(("router", "sockets"))
        for parts in list_imported_names(path)
        if parts[0] == "wellmet"
        and parts[1] != feature
        and parts[2] not in SHARED_MODULE_NAMES
        and LAYER_INDEXES.get(parts[1], len(LAYERS)) <= layer_index
    ]

    assert violations == []


def test_production_code_imports_no_development_code():
    imported_packages = {
        parts[0] for path in SOURCE_DIRECTORY.rglob("*.py") for parts in list_imported_names(path)
    }

    assert imported_packages.isdisjoint({"benchmarks", "dev", "tests"})
