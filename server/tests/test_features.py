import grimp

ENTRY_POINTS = ("crewfox.__main__", "crewfox.gunicorn_config")


def test_every_module_is_imported_by_an_entry_point():
    graph = grimp.build_graph("crewfox", cache_dir=None)
    imported_modules = set(ENTRY_POINTS).union(*map(graph.find_upstream_modules, ENTRY_POINTS))
    package_names = {name for name in graph.modules if graph.find_children(name)}

    assert graph.modules - package_names - imported_modules == set()
